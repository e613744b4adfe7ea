import { NewConsultancy } from '@airtest/sync/api';
import { addConsultancy } from '../../accounts/consultancy';
import { validated } from '../../http/input';
import { newPassword } from '../password';
import { withDeps } from '../with-deps';

interface Options {
  name: string;
  email: string;
  adminName: string;
  sampleData?: boolean;
}

export async function consultancyAdd({ name, email, adminName, sampleData = false }: Options): Promise<void> {
  const input = { consultancyName: name, name: adminName, email, password: await newPassword(), sampleData };
  const consultancy = validated(NewConsultancy, input);
  const admin = await withDeps((deps) => addConsultancy(deps, consultancy));
  console.log(`Added ${consultancy.consultancyName} (${admin.consultancyId}). Its admin signs in as ${admin.email}.`);
}
