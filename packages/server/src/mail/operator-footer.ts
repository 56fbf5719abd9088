// The operator's details, which business e-mail must carry.
import type { AreaSettings } from '../area/area-settings.js';

export function formatOperatorFooter(
  operator: AreaSettings['operator']
): string[] {
  return [
    operator.name,
    operator.address,
    `${operator.email} · ${operator.phone}`,
  ];
}
