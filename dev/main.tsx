import { createRoot } from 'react-dom/client';
import { App } from '../src/components/App';
import { createBrowserServices } from './services/createBrowserServices';
import { browserViews } from './views/browserViews';

createRoot(document.getElementById('root')!).render(
  <App services={createBrowserServices()} nativeViews={browserViews} />,
);
