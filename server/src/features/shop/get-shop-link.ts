import type { Output } from '@grocer/core/endpoint';
import type { shopApi } from '@grocer/core/shop/api';
import { buildShopLink } from '@grocer/core/shop/shop-link';
import { renderSVG } from 'uqr';
import type { MemberContext } from '../../context';

/** The blank margin that ISO/IEC 18004 requires around a QR code. */
const QUIET_ZONE_MODULES = 4;

export async function getShopLink({
  settings,
  store,
}: Pick<MemberContext, 'settings' | 'store'>): Promise<Output<typeof shopApi.getLink>> {
  const url = buildShopLink(settings.publicUrl, store.code);
  return { url, qrCodeSvg: renderSVG(url, { ecc: 'M', border: QUIET_ZONE_MODULES }) };
}
