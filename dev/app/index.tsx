import '@/device/intlPolyfills';
import { registerRootComponent } from 'expo';
import { CuelampApp } from '@/CuelampApp';
import { createPlatformServices } from '@/device/platformServices';

const device = createPlatformServices();

registerRootComponent(() => <CuelampApp device={device} />);
