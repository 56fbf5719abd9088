// The German texts. Each part has the type of its English counterpart.

import { auth } from './auth';
import { booking } from './booking';
import { common, errors, format } from './common';
import { payment } from './payment';
import { profile } from './profile';
import { rating } from './rating';
import { ride } from './ride';
import { trips } from './trips';

export const de = {
  auth,
  booking,
  common,
  errors,
  format,
  payment,
  profile,
  rating,
  ride,
  trips,
};
