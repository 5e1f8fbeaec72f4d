import type { ExtraType } from '@kilowage/core';
import type { IconName } from '../../components/Icon';

export const EXTRA_ICONS = {
  perDiem: 'bed',
  mealTicket: 'restaurant',
  mileage: 'car',
  misc: 'cash',
} as const satisfies Record<ExtraType, IconName>;
