// Generates the native projects in a temporary directory and checks their configuration.
import { describe } from 'node:test';

import { defineAndroidChecks } from './native/androidChecks';
import { defineIosChecks, defineWatchChecks } from './native/appleChecks';
import { createPrebuildProject } from './native/prebuildProject';

const project = createPrebuildProject();

describe('The iOS app', () => defineIosChecks(project));
describe('The watch app', () => defineWatchChecks(project));
describe('The Android app', () => defineAndroidChecks(project));
