import { accountsResource } from './accounts';
import { catalogueResource } from './catalogue';
import { libraryResource } from './library';
import { reportsResource } from './reports';
import { songDetailsResource } from './songDetails';
import { streamsResource } from './streams';

export const resources = [
  catalogueResource,
  libraryResource,
  streamsResource,
  accountsResource,
  songDetailsResource,
  reportsResource,
];
