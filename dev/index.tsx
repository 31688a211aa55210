import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';
import { App } from '../src/App';
import { applyPhoneStyles } from './applyPhoneStyles';
import { createPreviewServices } from './createPreviewServices';

const query = new URLSearchParams(window.location.search);

applyPhoneStyles();

// react-native-web always reports a font scale of 1 and has no setter for it.
Dimensions.get('window').fontScale = Number(query.get('fontScale') ?? 1);

createPreviewServices(query).then(
  (services) => registerRootComponent(() => <App services={services} />),
  (error: unknown) => {
    document.body.textContent = String(error);
  },
);
