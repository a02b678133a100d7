import { registerRootComponent } from 'expo';
import { App } from './src/components/App';
import { nativeViews } from './src/components/native/nativeViews';
import { createNativeServices } from './src/state/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} nativeViews={nativeViews} />;
}

registerRootComponent(Root);
