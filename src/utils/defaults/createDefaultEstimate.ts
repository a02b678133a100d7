import type { Estimate } from '../model/estimate';
import { pricingSettingsSchema, type PricingSettings } from '../model/pricingSettings';

export function createDefaultEstimate(projectId: string, settings: PricingSettings): Estimate {
  return {
    // Parsing keeps only the pricing fields of `settings`.
    ...pricingSettingsSchema.parse(settings),
    projectId,
    hours: null,
    discountType: 'percent',
    discountValue: '0',
    wasteOverrides: {},
  };
}
