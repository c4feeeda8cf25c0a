import { accountsResource } from './accounts';
import { libraryResource } from './library';
import { streamsResource } from './streams';

export const resources = [libraryResource, streamsResource, accountsResource];
