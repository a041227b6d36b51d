import {createContext} from 'react';
import type {Dependencies} from '../../lib/Interfaces/Dependencies';
import type {Runtime, Services} from '../../lib/Services/runtime';
import {useRequiredContext} from './useRequiredContext';

export const DependenciesContext = createContext<Dependencies | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

export const useDependencies = (): Dependencies =>
  useRequiredContext(DependenciesContext, 'DependenciesContext');

export const useRuntime = (): Runtime =>
  useRequiredContext(RuntimeContext, 'RuntimeContext');

export const useServices = (): Services => useRuntime().services;
