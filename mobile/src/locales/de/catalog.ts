import { account } from './account';
import { common } from './common';
import { conflicts } from './conflicts';
import { convoy } from './convoy';
import { editor } from './editor';
import { errors } from './errors';
import { guidance } from './guidance';
import { map } from './map';
import { reports } from './reports';
import { roadBook } from './roadBook';
import { routes } from './routes';
import { settings } from './settings';
import { store } from './store';
import { structures } from './structures';
import { voice } from './voice';

export const de = {
  account,
  common,
  conflicts,
  convoy,
  editor,
  errors,
  guidance,
  map,
  reports,
  roadBook,
  routes,
  settings,
  store,
  structures,
  voice,
};
