import { createContext, use } from 'react';
import type { AppServices } from '../services/AppServices';
import type { AppStore } from '../store/createAppStore';
import type { FeedbackStore } from './feedbackStore';

export interface AppEnvironment {
  services: AppServices;
  store: AppStore;
  feedback: FeedbackStore;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);

export function useAppEnvironment(): AppEnvironment {
  const environment = use(AppEnvironmentContext);
  if (environment === null) {
    throw new Error('useAppEnvironment requires an AppEnvironmentContext ancestor');
  }
  return environment;
}

export function useServices(): AppServices {
  return useAppEnvironment().services;
}
