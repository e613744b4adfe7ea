import { program } from './program';

try {
  await program.parseAsync();
} catch (error) {
  console.error(`airtest: ${error instanceof Error ? error.message || error : error}`);
  process.exitCode = 1;
}
