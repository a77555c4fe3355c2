import { type Money, moneyFormatter } from '@grocer/core/money';
import type { PublicStore } from '@grocer/core/shop/public-store';
import { formatTimeOfDay, formatTimeRange } from '@grocer/core/stores/format-time';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { usePorts } from '../ports/ports';
import { requiredContext } from '../required-context';

/** Money in the store's currency, and times on the store's clock, wherever the device is. */
export interface Format {
  money: (amount: Money) => string;
  /** "£1.20", or "£3.50/kg" for a product that is sold by weight. */
  unitPrice: (product: { price: Money; unit: string; sellByWeight: boolean }) => string;
  /** The store's date now, as YYYY-MM-DD. */
  today: () => string;
  /** "Today", "Tomorrow" or "Sat 9 Jan", from YYYY-MM-DD. */
  day: (date: string) => string;
  /** "14:05" or "2:05pm", from HH:mm. */
  timeOfDay: (time: string) => string;
  /** "10:00–12:00", from HH:mm. */
  timeRange: (range: { start: string; end: string }) => string;
  /** "14:05" */
  time: (instant: string) => string;
  /** "Today, 14:05" */
  moment: (instant: string) => string;
  /** "Tomorrow, 10:00–12:00" */
  slot: (slot: { slotDate: string; slotStart: string; slotEnd: string }) => string;
}

const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

export const [FormatContext, useFormat] = requiredContext<Format>("store's format");

/** Made once for the whole app, because `Intl`'s formatters are slow to build. */
export function useFormatFor({ currency, timeZone, units }: PublicStore): Format {
  const { clock } = usePorts();
  return useMemo(() => {
    // Swedish writes dates and times as ISO 8601 does.
    const dates = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    const times = new Intl.DateTimeFormat('sv-SE', { timeZone, hour: '2-digit', minute: '2-digit' });
    const money = moneyFormatter(currency);
    const today = (): string => dates.format(clock.now());
    const time = (instant: string): string => formatTimeOfDay(times.format(new Date(instant)), units);
    const day = (date: string): string =>
      NEAR_DAYS[dayjs(date).diff(today(), 'day') + 1] ??
      dayjs(date).format(dayjs(date).isSame(today(), 'year') ? 'ddd D MMM' : 'D MMM YYYY');
    return {
      money,
      unitPrice: ({ price, unit, sellByWeight }) => (sellByWeight ? `${money(price)}/${unit}` : money(price)),
      today,
      day,
      timeOfDay: (timeOfDay) => formatTimeOfDay(timeOfDay, units),
      timeRange: ({ start, end }) => formatTimeRange(start, end, units),
      time,
      moment: (instant) => `${day(dates.format(new Date(instant)))}, ${time(instant)}`,
      slot: ({ slotDate, slotStart, slotEnd }) =>
        `${day(slotDate)}, ${formatTimeRange(slotStart, slotEnd, units)}`,
    };
  }, [clock, currency, timeZone, units]);
}
