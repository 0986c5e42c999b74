import account from './account.json';
import capture from './capture.json';
import common from './common.json';
import device from './device.json';
import editor from './editor.json';
import exportStrings from './export.json';
import foldable from './foldable.json';
import history from './history.json';
import library from './library.json';
import polish from './polish.json';
import pro from './pro.json';
import production from './production.json';
import review from './review.json';
import scenes from './scenes.json';
import settings from './settings.json';
import statistics from './statistics.json';

export default {
  account,
  capture,
  common,
  device,
  editor,
  export: exportStrings,
  foldable,
  history,
  library,
  polish,
  pro,
  production,
  review,
  scenes,
  settings,
  statistics,
};
