import type { UsePageTitle } from './types';

export const usePageTitle: UsePageTitle = () => undefined;
