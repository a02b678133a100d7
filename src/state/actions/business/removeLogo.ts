import { changeStoredFiles } from '../../files/storedFiles';
import type { Dependencies } from '../../services/Dependencies';
import { updateBusiness } from './updateBusiness';

export function removeLogo(dependencies: Dependencies): Promise<void> {
  return changeStoredFiles(dependencies, () => updateBusiness(dependencies, { logoPath: null }));
}
