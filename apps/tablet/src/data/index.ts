export * from './use-file-uri';
export * from './use-queries';
export { useSession, useWorkspace } from './use-workspace';
export type { Workspace } from './workspace';
