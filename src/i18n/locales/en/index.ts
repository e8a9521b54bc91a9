import account from './account.json';
import captions from './captions.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';
import importSheet from './import.json';
import item from './item.json';
import library from './library.json';
import models from './models.json';
import paywall from './paywall.json';
import quiz from './quiz.json';
import settings from './settings.json';

export const en = {
  common,
  errors,
  library,
  import: importSheet,
  item,
  quiz,
  chat,
  account,
  settings,
  paywall,
  models,
  captions,
};
