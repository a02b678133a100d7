import type { Business } from '../model/business';
import type { Estimate } from '../model/estimate';
import { pricingSettingsSchema } from '../model/pricingSettings';

export function createDefaultEstimate(projectId: string, business: Business): Estimate {
  return {
    // Parsing keeps only the pricing fields of `business`.
    ...pricingSettingsSchema.parse(business),
    projectId,
    hours: null,
    discountType: 'percent',
    discountValue: '0',
    wasteOverrides: {},
  };
}
