import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { selectRouteMapView } from '@/components/route/google/selectRouteMapView';
import { createDeviceServices } from '@/src/device';
import { defineLocationTask } from '@/src/device/location';
import { hasGoogleMapsApiKey } from '@/src/device/mapsApiKey';
import { createRuntime } from '@/src/runtime';

const runtime = createRuntime(createDeviceServices(selectRouteMapView(hasGoogleMapsApiKey())));

// A background launch evaluates this module and mounts no view.
defineLocationTask();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime }));
