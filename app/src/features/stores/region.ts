import { currencyCode } from '@grocer/core/money';
import { DEFAULT_UNITS, type StoreUnits } from '@grocer/core/stores/units';
import {
  getAllTimezones,
  getCountriesForTimezone,
  getCountryForTimezone,
  getTimezone,
} from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { data as currencies } from 'currency-codes';
import type { Option } from '../../ui/Chips';

const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;
const NATIONAL_CURRENCIES = new Set(Object.values(CURRENCY_BY_COUNTRY));
const TAX_EXCLUSIVE_COUNTRIES = new Set(['CA', 'US']);
const UNITS_BY_COUNTRY: Record<string, StoreUnits> = {
  GB: { ...DEFAULT_UNITS, distance: 'mi' },
  US: { distance: 'mi', weight: 'lb', clock: '12h' },
};

/** Leaves out the funds and precious metals that ISO 4217 also lists. */
export const CURRENCY_OPTIONS: Option<string>[] = currencies
  .filter(({ code }) => NATIONAL_CURRENCIES.has(code))
  .map(({ code, currency }) => ({ value: code, label: `${currency} (${code})` }));

// Hermes does not implement `Intl.supportedValuesOf`.
const TIME_ZONE_OPTIONS = Object.values(getAllTimezones())
  .filter(({ countries }) => countries.length > 0)
  .map(({ name }) => toTimeZoneOption(name));

/** Includes `selectedZone`, which may be an alias that the canonical list omits. */
export function getTimeZoneOptions(selectedZone: string): Option<string>[] {
  const isListed = TIME_ZONE_OPTIONS.some(({ value }) => value === selectedZone);
  return isListed ? TIME_ZONE_OPTIONS : [toTimeZoneOption(selectedZone), ...TIME_ZONE_OPTIONS];
}

/** The currency follows the time zone, because many devices use the en-US locale outside the US. */
export function getDeviceRegion(): { timeZone: string; currency: string | undefined } {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const country = getCountryForTimezone(timeZone)?.id ?? '';
  return { timeZone, currency: currencyCode.safeParse(CURRENCY_BY_COUNTRY[country]).data };
}

/** The conventions of the country of `timeZone`, which a new store starts with. */
export function getRegionalDefaults(timeZone: string): { units: StoreUnits; pricesIncludeTax: boolean } {
  const country = getCountryForTimezone(timeZone)?.id ?? '';
  return {
    units: UNITS_BY_COUNTRY[country] ?? DEFAULT_UNITS,
    pricesIncludeTax: !TAX_EXCLUSIVE_COUNTRIES.has(country),
  };
}

function toTimeZoneOption(name: string): Option<string> {
  const city = name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const offset = getTimezone(name)?.utcOffsetStr;
  return {
    value: name,
    label: offset ? `${city} (GMT${offset})` : city,
    detail: getCountriesForTimezone(name)
      .map((country) => country.name)
      .join(', '),
  };
}
