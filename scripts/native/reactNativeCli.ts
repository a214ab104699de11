import { execFileSync } from 'node:child_process';

export const platforms = ['android', 'ios'] as const;
export type PlatformName = (typeof platforms)[number];

/** Returns the command's standard output. It throws, with that output, when the command fails. */
export function runReactNativeCli(commandArguments: string[]): string {
  return execFileSync('node_modules/.bin/react-native', commandArguments, { encoding: 'utf8' });
}
