import type { PreviewUser } from '../../dev/browser/PreviewUser';
import { buildCharge, buildJob, buildMesh, buildSpline } from '../support/builders';
import { buildEnclosure } from '../utils/templates/templateInputs';
import { pickLogo, pickPhotos } from './testImages';
import { drawSignature } from './touchGestures';

type InspectScreen = (screenName: string) => Promise<void>;

const { sections, panels } = buildEnclosure();
const DAMAGED_LABELS = ['L2', 'L3', 'F4', 'RF2'];

/** Long names and large amounts. */
export const TOUR_JOB = buildJob({
  business: {
    name: 'Gulf Coast Screen Enclosure and Aluminum Repair LLC',
    address: '2200 Industrial Blvd, Sarasota, FL 34234',
    phone: '(941) 555-0100',
    licenseNumber: 'SCC131150000',
    termsText: 'Payment is due on completion.\nPrices include removal of the old mesh.',
    signatureNotice: 'This is the notice that the contractor wrote to print beside the signature.',
  },
  project: {
    customerName: 'Bayview Palms Homeowners’ Association, Clubhouse Committee',
    siteAddress: '12800 Tamiami Trail North, Building C, Port Charlotte',
    phone: '(941) 555-0142',
    email: 'facilities.manager@bayview-palms.example.com',
    createdAt: '2024-01-04T15:00:00.000Z',
  },
  materials: [
    buildMesh({ name: '18×14 charcoal fiberglass pool and patio mesh' }),
    buildMesh({ id: 'mesh-2', name: 'Pet mesh', unitCost: '1.25' }),
    buildSpline(),
  ],
  sections,
  panels: panels.map((panel) =>
    DAMAGED_LABELS.includes(panel.label)
      ? { ...panel, damage: 'torn', action: panel.label === 'L3' ? 'keep' : 'rescreen' }
      : panel,
  ),
  charges: [
    buildCharge({ label: 'Replace every fastener with stainless steel', unitPrice: '12345678.9' }),
  ],
  estimate: {
    panelRate: '65',
    discountValue: '5',
    taxPercent: '9.975',
    depositPercent: '30',
    warrantyText: 'Two years on workmanship.',
  },
});

export async function visitMeasuringScreens(user: PreviewUser, inspectScreen: InspectScreen) {
  await user.findControl('button', /^L2,/).waitFor();
  await inspectScreen('map');
  await user.pressButtons(/^L2,/);
  await user.tapControl('textbox', 'Height, feet');
  await inspectScreen('panel editor');
  await user.selectChoice('Trapezoid');
  await user.pressButtons('Save', 'Hide keypad');
  await inspectScreen('panel editor with an error');
  await pickPhotos(user, 3);
  await inspectScreen('photo strip');
  await user.pressButtons(/^Photo 1/);
  await inspectScreen('photo');
  await user.pressButtons('Done', 'Take photo');
  await inspectScreen('camera');
  await user.pressButtons('Done');
  await user.goBack();
  await user.pressButtons('Discard', 'Select');
  await user.tapControl('checkbox', 'Bottom');
  await user.pressButtons('Damage', 'Loose');
  await inspectScreen('select mode');
  await user.pressButtons('Width');
  await inspectScreen('bulk width');
  await user.pressButtons('Cancel', 'Undo', 'Done');
  await user.selectChoice('List');
  await inspectScreen('list');
  await user.pressButtons('3D preview');
  await user.selectChoice('Split');
  await inspectScreen('3D preview');
  await user.goBack();
  await user.pressButtons('Left wall menu', 'Rename or position');
  await user.selectChoice('Roof');
  await inspectScreen('section form');
  await user.pressButtons('Cancel', 'Discard', 'Project menu');
  await inspectScreen('project menu');
  await user.pressButtons('Reorder sections');
  await inspectScreen('reorder');
  await user.pressButtons('Done', 'Project menu', 'Delete project');
  await user.enterText('Type DELETE to confirm', 'DELETE');
  await inspectScreen('typed confirmation');
  await user.pressButtons('Delete project');
  await inspectScreen('no projects');
  await user.pressButtons('New project');
  await user.enterText('Customer name', 'Okafor');
  await inspectScreen('project form');
  await user.pressButtons('Save');
  await inspectScreen('no panels');
  await user.pressButtons('Add wall');
  await inspectScreen('add wall');
  await user.goBack();
  await user.pressButtons('Start from a template');
  await user.pressKeys('4 0 Next Next 3 0');
  await inspectScreen('template');
}

export async function visitQuotingScreens(user: PreviewUser, inspectScreen: InspectScreen) {
  const { page } = user;
  await user.pressButtons('Cut list');
  await inspectScreen('cut list');
  await user.goBack();
  await user.pressButtons('Quotes');
  await inspectScreen('no quotes');
  await user.pressButtons('Open the estimate');
  await inspectScreen('estimate');
  await user.pressButtons(/^Replace every/);
  await user.tapControl('switch', 'Save for other jobs');
  await user.pressButtons('Save', 'Add charge');
  await inspectScreen('charge form');
  await user.pressButtons('Cancel');
  await user.tapControl('textbox', 'Tax rate');
  await inspectScreen('totals');
  await user.pressButtons(/^Add an option/);
  await user.selectChoice('Pet mesh');
  await inspectScreen('option form');
  await user.pressButtons('Save', 'Show cost and margin');
  await inspectScreen('margin');
  await user.pressButtons('Hide', 'Create quote');
  await user.findControl('img', 'Page 1').waitFor();
  await inspectScreen('quote preview');
  await user.pressButtons('Save quote');
  await inspectScreen('saved quote');
  await user.pressButtons('Accept and sign');
  await user.selectChoice(/Pet mesh/);
  await inspectScreen('option choice');
  await user.enterText('Your name', 'Maria Alvarez');
  await drawSignature(page);
  await inspectScreen('signature');
  await user.pressButtons('Accept quote');
  await user.findControl('img', 'Page 1').waitFor();
  await inspectScreen('acceptance');
  await page.reload();
  await user.pressButtons(/Edited/, 'Quotes');
  await inspectScreen('quote history');
}

export async function visitSetupScreens(user: PreviewUser, inspectScreen: InspectScreen) {
  await user.goBack();
  await inspectScreen('projects');
  await user.openTab('Materials');
  await inspectScreen('materials');
  await user.pressButtons(/^Pet mesh/);
  await inspectScreen('material form');
  await user.pressButtons('Cancel');
  await user.openTab('Settings');
  await pickLogo(user);
  await inspectScreen('settings');
  for (const title of [
    'Business details',
    'Default pricing',
    'Units and currency',
    'Quote wording',
  ]) {
    await user.pressButtons(new RegExp(`^${title}`));
    await inspectScreen(title);
    await user.goBack();
  }
  const zipPath = await user.downloadFile('Save backup');
  await inspectScreen('backup saved');
  await user.pressButtons('OK');
  await user.openTab('Projects');
  await user.pressButtons(/Edited/, 'Project menu', 'Rescreen all');
  await user.goBack();
  await user.openTab('Settings');
  await user.pressButtons('Restore from a backup');
  await inspectScreen('restore');
  await user.pickFiles('Choose backup file', zipPath);
  await user.selectChoice(/^Backup/);
  await inspectScreen('merge summary');
  await user.selectChoice('Replace');
  await inspectScreen('replace summary');
  await user.pressButtons('Replace everything', 'Replace');
  await user.findControl('button', 'View projects').waitFor();
  await inspectScreen('restored');
}
