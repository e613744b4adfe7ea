import { router } from 'expo-router';

export const openCounter = (testId: string, slideId: string): void => router.push(`/count/${testId}?slide=${slideId}`);
