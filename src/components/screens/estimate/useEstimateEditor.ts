import { useState, type RefCallback } from 'react';
import { updateEstimate } from '../../../state/actions/estimates/updateEstimate';
import { useAction } from '../../../state/hooks/useAction';
import type { Estimate } from '../../../utils/model/estimate';
import { useDialogs } from '../../dialogs/useDialogs';
import type { EstimateInputHandle } from './EstimateInput';

type InputName = 'laborRate' | 'hours' | 'discount' | 'tax';

export type EstimateEditor = {
  registerInput: (name: InputName) => RefCallback<EstimateInputHandle>;
  focusInput: (name: InputName) => void;
  /** Rejects on failure, for an input that shows its own error. */
  saveChanges: (changes: Partial<Estimate>) => Promise<void>;
  /** Shows a failure in a dialog. */
  applyChanges: (changes: Partial<Estimate>) => void;
  /** Resolves with false, after focusing the input, when some typed text is not stored. */
  waitForInputs: () => Promise<boolean>;
};

export function useEstimateEditor(projectId: string): EstimateEditor {
  const runUpdateEstimate = useAction(updateEstimate);
  const { reportFailure } = useDialogs();
  const [inputs] = useState(() => new Map<InputName, EstimateInputHandle | null>());

  return {
    registerInput: (name) => (input) => void inputs.set(name, input),
    focusInput: (name) => inputs.get(name)?.focus(),
    saveChanges: (changes) => runUpdateEstimate(projectId, changes),
    applyChanges: (changes) => void reportFailure(runUpdateEstimate(projectId, changes)),
    waitForInputs: async () => {
      for (const input of [...inputs.values()]) {
        if (input && !(await input.waitUntilSaved())) {
          input.focus();
          return false;
        }
      }
      return true;
    },
  };
}
