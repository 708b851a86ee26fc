import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/types';

import { FAULTS } from './faults';
import { imitatePhoneBehaviour } from './phoneBehaviour';
import { needsPhoneFrame, showPhoneFrame } from './phoneFrame';
import { SCENARIOS } from './samples/scenarios';
import { createBrowserServices } from './services/browserServices';

function getOption<Value>(options: Record<string, Value>, name: string): Value {
  const option = options[name];
  if (!option) throw new Error(`"${name}" is not one of: ${Object.keys(options).join(', ')}`);
  return option;
}

/** Reads `sample`, `fault` and `persist` from the URL. A sample is temporary without `persist`. */
async function createServices(parameters: URLSearchParams): Promise<Services> {
  const sampleName = parameters.get('sample');
  const faultName = parameters.get('fault');
  const services = createBrowserServices(!sampleName || parameters.has('persist'));
  if (sampleName) await getOption(SCENARIOS, sampleName)(services);
  return faultName ? { ...services, ...getOption(FAULTS, faultName)(services) } : services;
}

if (needsPhoneFrame()) {
  showPhoneFrame();
} else {
  const parameters = new URLSearchParams(location.search);
  imitatePhoneBehaviour();
  // A browser always reports 1. The large-text screenshots set it, and scale the text themselves.
  Dimensions.get('window').fontScale = Number(parameters.get('fontScale') ?? 1);
  createServices(parameters).then(
    (services) => registerRootComponent(() => <App services={services} />),
    (error) => document.body.replaceChildren(String(error)),
  );
}
