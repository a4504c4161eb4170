import { contactsApi } from '@pabal/contract/contacts';
import { creatingRoute } from '../core/http/idempotency';
import { languageOf } from '../core/http/language';
import { route, type Feature } from '../core/http/route';
import {
  createContact,
  listContacts,
  readAddressBook,
  readContact,
  removeContact,
  replaceContact,
} from './contacts';
import { changeGroup, createGroup, listGroups, readGroup, removeGroup } from './groups';
import { importRoster, previewRoster } from './import';

export const contactsFeature: Feature = {
  routes: [
    route(contactsApi.list, listContacts),
    route(contactsApi.all, readAddressBook),
    route(contactsApi.read, readContact),
    creatingRoute(contactsApi.create, createContact, readContact),
    route(contactsApi.replace, replaceContact),
    route(contactsApi.remove, removeContact),
    route(contactsApi.previewRoster, (ctx, actor, input, { req }) =>
      previewRoster(ctx, actor, input, languageOf(req)),
    ),
    route(contactsApi.importRoster, (ctx, actor, input, { req }) =>
      importRoster(ctx, actor, input, languageOf(req)),
    ),
    route(contactsApi.groups, listGroups),
    creatingRoute(contactsApi.createGroup, createGroup, readGroup),
    route(contactsApi.changeGroup, changeGroup),
    route(contactsApi.removeGroup, removeGroup),
  ],
};
