import { z } from 'zod';
import {
  createRequiredTextInput,
  emailInput,
  longTextInput,
  shortTextInput,
} from '../input/textInput';
import type { UnitSystem } from '../model/fields';
import { type ProjectDetails, projectSchema } from '../model/project';

export const projectDraftSchema = z.object({
  customerName: createRequiredTextInput('Enter the customer’s name.'),
  siteAddress: shortTextInput,
  phone: shortTextInput,
  email: emailInput,
  enclosureType: projectSchema.shape.enclosureType,
  units: projectSchema.shape.units,
  notes: longTextInput,
});

export function createEmptyProjectDraft(units: UnitSystem): ProjectDetails {
  return {
    customerName: '',
    siteAddress: '',
    phone: '',
    email: '',
    enclosureType: 'poolCage',
    units,
    notes: '',
  };
}
