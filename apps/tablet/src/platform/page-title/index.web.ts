import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { UsePageTitle } from './types';

const APP_NAME = document.title;

export const usePageTitle: UsePageTitle = (title) =>
  useFocusEffect(
    useCallback(() => {
      document.title = [title, APP_NAME].filter(Boolean).join(' · ');
      return () => void (document.title = APP_NAME);
    }, [title]),
  );
