import { auth } from './auth';
import { cart } from './cart';
import { common } from './common';
import { cook } from './cook';
import { dateFormats } from './dateFormats';
import { diary } from './diary';
import { errors } from './errors';
import { feed } from './feed';
import { fridge } from './fridge';
import { imports } from './imports';
import { photos } from './photos';
import { plan } from './plan';
import { profile } from './profile';
import { recipes } from './recipes';

export const ko = {
  auth,
  cart,
  common,
  cook,
  dateFormats,
  diary,
  errors,
  feed,
  fridge,
  imports,
  photos,
  plan,
  profile,
  recipes,
};
