import { shopApi } from '@grocer/core/shop/api';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, useState } from 'react';
import { useConnection } from '../../data/connection';
import { useAction } from '../../data/use-action';
import { themedStyles, useTheme } from '../../ui/theme';
import { radius, size } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTask } from '../../ui/use-task';
import { useCollectionIds } from './queries';

export function FavouriteButton({ productId }: { productId: string }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { online } = useConnection();
  const favourites = useCollectionIds('Favourites');
  const setFavourite = useAction(shopApi.setFavourite);
  const [optimisticValue, setOptimisticValue] = useState<boolean>();
  const isFavourite = optimisticValue ?? favourites.data?.includes(productId) ?? false;

  const [saveFavourite] = useTask(async (value: boolean) => {
    setOptimisticValue(value);
    await setFavourite({ productId, isFavourite: value })
      .then(favourites.refetch)
      .finally(() => setOptimisticValue(undefined));
  });

  const color = isFavourite ? theme.tones.red.ink : theme.text;
  return (
    <Touchable
      aria-label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      disabled={!online}
      onPress={() => saveFavourite(!isFavourite)}
      style={styles.button}
    >
      <Heart size={20} color={color} fill={isFavourite ? color : 'none'} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
}));
