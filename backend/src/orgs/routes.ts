import { orgsApi } from '@pabal/contract/orgs';
import { peopleApi } from '@pabal/contract/people';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import {
  createDepartment,
  deleteDepartment,
  listDepartments,
  readDepartment,
  updateDepartment,
} from './departments';
import { listMembers, readMember, updateMember } from './member-admin';
import { updateOrg } from './organizations';
import { readDirectory } from './people';
import { listMemberships, setLanguage, updateProfile } from './profile';

export const orgsFeature: Feature = {
  routes: [
    route(peopleApi.directory, readDirectory),
    route(orgsApi.memberships, listMemberships),
    route(orgsApi.updateProfile, updateProfile),
    route(orgsApi.setLanguage, setLanguage),
    route(orgsApi.updateOrg, updateOrg),
    route(orgsApi.listMembers, listMembers),
    route(orgsApi.readMember, readMember),
    route(orgsApi.updateMember, updateMember),
    route(orgsApi.listDepartments, listDepartments),
    creatingRoute(orgsApi.createDepartment, createDepartment, readDepartment),
    route(orgsApi.updateDepartment, updateDepartment),
    route(orgsApi.deleteDepartment, deleteDepartment),
  ],
};
