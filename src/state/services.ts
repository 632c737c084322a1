import { createContext, use } from 'react';
import type { Account } from './account/account';
import type { EncoderLink } from './link/encoderLink';
import type { Training } from './training/training';
import type { Logbook } from '@/data/api';
import type { Adapters } from '@/ports/adapters';

/** The app's long-lived objects, built once at launch. */
export interface Services extends Pick<Adapters, 'cues' | 'files' | 'phone' | 'faults'> {
  logbook: Logbook;
  link: EncoderLink;
  account: Account;
  training: Training;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the provider that startApp registers.');
  return services;
}
