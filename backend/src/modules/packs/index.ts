// Map packs' entry points.
import type { Command } from 'commander';
import type { Routes } from '../../http';

export const packRoutes: Routes = () => {};

export function addPackCommand(_program: Command) {}
