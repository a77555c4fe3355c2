import { type Place, type Point, point as pointSchema } from '@grocer/core/addresses/point';
import { useState } from 'react';
import type { FieldValues, Path, RefCallBack } from 'react-hook-form';
import { useField } from '../../ui/form/use-field';
import type { Form } from '../../ui/form/use-form';

interface PlaceField {
  inputRef: RefCallBack;
  address: string;
  point: Point | undefined;
  /** The current point, or else the one that an edit of the address cleared. */
  lastPoint: Point | undefined;
  error: string | undefined;
  setAddress: (address: string) => void;
  setPlace: (place: Place) => void;
}

/** Binds the `address` at `name` and its sibling `lat` and `lng`, and keeps the three consistent. */
export function usePlaceField<Values extends FieldValues>(
  form: Form<Values>,
  name: Path<Values>,
): PlaceField {
  const addressField = useField(form, name);
  const latField = useField(form, name.replace(/address$/, 'lat') as Path<Values>);
  const lngField = useField(form, name.replace(/address$/, 'lng') as Path<Values>);
  const address: string = addressField.value ?? '';
  const point = pointSchema.safeParse({ lat: latField.value, lng: lngField.value }).data;

  // The address as it read when its point was set, here or by the form's owner.
  const [savedPlace, setSavedPlace] = useState<Place>();
  const isNewPoint = point && (point.lat !== savedPlace?.lat || point.lng !== savedPlace.lng);
  const pinnedPlace = isNewPoint ? { ...point, address } : savedPlace;

  function setValues(nextAddress: string, nextPoint: Point | undefined): void {
    addressField.onChange(nextAddress);
    latField.onChange(nextPoint?.lat ?? null);
    lngField.onChange(nextPoint?.lng ?? null);
  }

  return {
    inputRef: addressField.ref,
    address,
    point,
    lastPoint: pinnedPlace,
    error: addressField.error ?? latField.error,
    setAddress(nextAddress) {
      // Adding a flat number keeps the point. Any other edit clears it, or the order would go to the old door.
      const isSamePlace = pinnedPlace && nextAddress.includes(pinnedPlace.address.trim());
      setSavedPlace(pinnedPlace);
      setValues(nextAddress, isSamePlace ? pinnedPlace : undefined);
    },
    setPlace(place) {
      setSavedPlace(place);
      setValues(place.address, place);
    },
  };
}
