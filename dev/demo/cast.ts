import { setPassword } from '@pabal/backend/auth/passwords';
import type { Context } from '@pabal/backend/core/context';
import { createDepartment } from '@pabal/backend/orgs/departments';
import { createOrg } from '@pabal/backend/orgs/organizations';
import type { Role } from '@pabal/contract/core/roles';
import { enrolOutsider, hire } from '../people';
import { DEMO_PASSWORD } from './logins';

async function found(ctx: Context, domain: string, details: Parameters<typeof createOrg>[1]) {
  const org = await createOrg(ctx, details);
  async function add(
    login: string,
    name: string,
    role: Role,
    more: { deptId?: string; handlesDocuments?: boolean } = {},
  ) {
    const { actor } = await hire(ctx, {
      orgId: org.id,
      email: `${login}@${domain}`,
      name,
      role,
      language: 'ko',
      ...more,
    });
    await setPassword(ctx, actor.userId, DEMO_PASSWORD);
    return actor;
  }
  return { org, add };
}

/** A trading company, its supplier, their association, an accounting firm, and a partner with no company. */
export async function seedCast(ctx: Context) {
  const trader = await found(ctx, 'nuri.example', {
    name: '누리무역',
    bizNumber: '1234567891',
    kind: 'company',
  });
  const supplier = await found(ctx, 'saebom.example', {
    name: '새봄정밀',
    bizNumber: '2345678908',
    kind: 'company',
  });
  const association = await found(ctx, 'mold.example', {
    name: '한빛금형협회',
    bizNumber: '3458267890',
    kind: 'association',
  });
  const accountants = await found(ctx, 'bareun.example', {
    name: '바른회계법인',
    bizNumber: '4568178907',
    kind: 'consultancy',
  });

  const admin = await trader.add('admin', '김서연', 'admin');
  const office = await createDepartment(ctx, admin, { name: '경영지원팀' });
  const sales = await createDepartment(ctx, admin, { name: '영업본부' });
  const overseas = await createDepartment(ctx, admin, { name: '해외영업팀', parentId: sales });

  const { actor: outsider } = await enrolOutsider(ctx, {
    email: 'partner@solo.example',
    name: '오태식',
    language: 'ko',
  });
  await setPassword(ctx, outsider.userId, DEMO_PASSWORD);

  return {
    trader: {
      org: trader.org,
      departments: { office, sales, overseas },
      admin,
      manager: await trader.add('manager', '박준호', 'manager', { deptId: sales }),
      employee: await trader.add('employee', '이하은', 'employee', { deptId: overseas }),
      clerk: await trader.add('clerk', '최민재', 'employee', { deptId: office, handlesDocuments: true }),
    },
    supplier: {
      org: supplier.org,
      admin: await supplier.add('admin', '정우진', 'admin'),
      employee: await supplier.add('employee', '한지아', 'employee'),
    },
    association: { org: association.org, admin: await association.add('admin', '윤미경', 'admin') },
    accountants: {
      org: accountants.org,
      admin: await accountants.add('admin', '강도윤', 'admin'),
      consultant: await accountants.add('consultant', '서예린', 'consultant'),
    },
    outsider,
  };
}
