import alerts from './alerts.json';
import climbs from './climbs.json';
import common from './common.json';
import cueEditor from './cueEditor.json';
import cueForm from './cueForm.json';
import delivery from './delivery.json';
import exportMessages from './export.json';
import fuel from './fuel.json';
import goal from './goal.json';
import guidance from './guidance.json';
import history from './history.json';
import importMessages from './import.json';
import metricAlert from './metricAlert.json';
import parsing from './parsing.json';
import planEditor from './planEditor.json';
import plans from './plans.json';
import presets from './presets.json';
import privacy from './privacy.json';
import readiness from './readiness.json';
import rehearsal from './rehearsal.json';
import replaceRoute from './replaceRoute.json';
import route from './route.json';
import sample from './sample.json';
import series from './series.json';
import settings from './settings.json';
import timeline from './timeline.json';
import units from './units.json';
import watch from './watch.json';
import waypoints from './waypoints.json';

export const en = {
  alerts,
  climbs,
  common,
  cueEditor,
  cueForm,
  delivery,
  export: exportMessages,
  fuel,
  goal,
  guidance,
  history,
  import: importMessages,
  metricAlert,
  parsing,
  planEditor,
  plans,
  presets,
  privacy,
  readiness,
  rehearsal,
  replaceRoute,
  route,
  sample,
  series,
  settings,
  timeline,
  units,
  watch,
  waypoints,
};
