import { App } from '@/app/App';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { createDevEnvironment } from './environment';
import { preventGhostClicks } from './ghostClicks';
import { Workbench } from './workbench/Workbench';

const environment = createDevEnvironment();
window.cueline = environment;
preventGhostClicks();

registerRootComponent(() => <App runtime={environment.runtime} />);

const workbenchContainer = document.body.appendChild(document.createElement('div'));
createRoot(workbenchContainer).render(<Workbench {...environment} />);
