import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '../src/App';
import { createPreviewServices } from './fakes/previewServices';
import { loadFonts } from './loadFonts';
import { applyScenario } from './scenarios/applyScenario';

const parameters = new URLSearchParams(location.search);
document.documentElement.classList.toggle('frameless', parameters.get('frame') === 'none');

// Detaches inactive screens, which is the default only on a phone.
enableScreens();
applyScenario(parameters.get('scenario'));
await loadFonts();

const rootElement = document.getElementById('root') as HTMLElement;
createRoot(rootElement).render(<App services={createPreviewServices(parameters)} />);
