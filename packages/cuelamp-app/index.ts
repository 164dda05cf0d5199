import '@/device/intlPolyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { CuelampApp } from '@/CuelampApp';
import { createPlatformServices } from '@/device/platformServices';

const device = createPlatformServices();

registerRootComponent(() => createElement(CuelampApp, { device }));
