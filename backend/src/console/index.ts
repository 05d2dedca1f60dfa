// The editor console's entry points.
import type { Command } from 'commander';
import type { Context } from '../context';
import type { Routes } from '../http';

export const consoleRoutes: Routes = () => {};

export function addEditorCommands(_program: Command) {}

/** The path of a one-time set-up link, or null once there is an editor. */
export const createSetupPath = async (_context: Context): Promise<string | null> => null;
