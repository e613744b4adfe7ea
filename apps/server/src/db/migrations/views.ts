/** The records as the specification's tables, for reports and queries of a consultancy's own. The server reads none. */
import { type Kysely, sql } from 'kysely';
import type { Engine } from '../database';

/** What the two databases spell differently. */
const DIALECTS = {
  sqlite: {
    data: `r."body" -> 'data'`,
    each: (list: string) => `json_each(${list}) item`,
    position: 'item.key',
    toObject: 'json_group_object',
    toArray: 'json_group_array',
    json: (value: string) => `json(${value})`,
  },
  postgres: {
    data: `r."body"::jsonb -> 'data'`,
    each: (list: string) => `jsonb_array_elements(${list}) with ordinality item(value, place)`,
    position: '(item.place::int - 1)',
    toObject: 'jsonb_object_agg',
    toArray: 'jsonb_agg',
    json: (value: string) => value,
  },
};

const fields = (names: string, from = 'data'): string =>
  names
    .split(' ')
    .map((name) => `${from} ->> '${name}' as "${name}"`)
    .join(', ');

function views(engine: Engine): Record<string, string> {
  const { data, each, position, toObject, toArray, json } = DIALECTS[engine];
  const ofType = (type: string): string => `from "recordData" where type = '${type}'`;
  const live = (type: string): string => `${ofType(type)} and deleted = 0`;
  const sameTest = (name: string): string => `${name}."consultancyId" = t."consultancyId" and ${name}."testId" = t.id`;
  const drafted = (type: string): string => `from "draftData" d where d.type = '${type}' and ${sameTest('d')}`;
  const issued = `s.snapshot -> 'content'`;
  const setup = (field: string): string =>
    `coalesce(${issued} -> 'setup' ->> '${field}', (select nullif(data ->> 'value', '') ${drafted('setup')} and d.id = '${field}'))`;

  /** A draft's items come from its records, and a finalised test's from its certificate alone. */
  const items = (type: string, list: string): string => `(
    select "consultancyId", "testId", id, data, null as result from "draftData" where type = '${type}'
    union all
    select "consultancyId", "testId", item.value ->> 'id', item.value, snapshot -> 'results' -> '${list}' -> ${position}
    from "shownReports", ${each(`snapshot -> 'content' -> '${list}'`)}) items`;

  return {
    recordData: `select "consultancyId", id, type, "jobNo", "testId", deleted, ${data} as data,
      ${data.replace(`-> 'data'`, `->> 'editedAt'`)} as "updatedAt" from records r`,
    draftData: `select r."consultancyId", r."testId", r.type, substr(r.id, 39 + length(r.type)) as id, r.data
      from "recordData" r join tests t on ${sameTest('r')} where t.finalised = 0 and t.deleted = 0 and r.deleted = 0`,
    shownReports: `select c."consultancyId", c."testId", c.outcome, c."issuedAt", r.data ->> 'pdf' as pdf, r.data -> 'snapshot' as snapshot
      from (select *, row_number() over (partition by "consultancyId", "testId" order by
        case outcome when 'fail' then 0 when 'inconclusive' then 1 when 'pass' then 2 else 3 end, "reportId") as place from certificates) c
      join "recordData" r on r."consultancyId" = c."consultancyId" and r.id = c."testId" || '/report/' || c."reportId"
      where c.place = 1`,

    User: `select id, "consultancyId", ${fields('name email role')} ${live('user')}`,
    Consultancy: `select id, ${fields('name accreditationNo templateId')}, id || '/' || (data ->> 'logo') as "logoKey" ${live('consultancy')}`,
    Appointment: `select j.id, j."consultancyId", ${fields('siteName siteAddress client startsAt testType analystId notes')},
      case when drafts > 0 and (finalised > 0 or cancelled = 0) then 'inProgress' when finalised > 0 then 'completed'
        when cancelled = 1 then 'cancelled' else 'scheduled' end as status,
      "updatedAt", j.deleted = 1 and finalised = 0 as deleted
      from jobs j join "recordData" r on r."consultancyId" = j."consultancyId" and r."jobNo" = j."jobNo" and r.id = j.id and r.type = 'appointment'`,
    QuestionSet: `select id, "consultancyId", ${fields('testType version questions')}, type = 'questionSet' as published
      from "recordData" where type in ('questionSet', 'questionDraft') and deleted = 0`,
    Test: `select t.id, t."consultancyId", t."appointmentId", t."testType", r.data ->> 'questionSetId' as "questionSetId",
      case t.finalised when 1 then 'finalised' else 'draft' end as status,
      (select ${toObject}(item.value ->> 'stage', item.value ->> 'verdict') from ${each(`s.snapshot -> 'results' -> 'stages'`)}) as "stageResults",
      ${'tempC pressureHpa slideStorage graticuleDiamUm filterDiamMm microscopeId'
        .split(' ')
        .map((field) => `${setup(field)} as "${field}"`)
        .join(', ')},
      coalesce(${issued} -> 'answers', (select ${toObject}(d.id, d.data ->> 'value') ${drafted('answer')})) as answers,
      s.outcome, t."consultancyId" || '/' || s.pdf as "pdfKey", s."issuedAt" as "finalisedAt",
      (select max("updatedAt") from "recordData" c where c."consultancyId" = t."consultancyId" and c."testId" = t.id
        and c."jobNo" = r."jobNo") as "updatedAt"
      from tests t join "recordData" r on r."consultancyId" = t."consultancyId" and r.id = t.id and r.type = 'test'
      left join "shownReports" s on ${sameTest('s')} where t.deleted = 0 or t.finalised = 1`,
    Pump: `select id, "consultancyId", "testId", ${fields('equipmentId location startAt endAt flowStartLpm flowEndLpm')} from ${items('pump', 'pumps')}`,
    Slide: `select id, "consultancyId", "testId", ${fields('pumpId kind label fibres fields comment')}, ${fields('volumeL', 'result')},
      result -> 'measurement' ->> 'calculated' as "concFml", result ->> 'reported' as "reportedAs" from ${items('slide', 'slides')}`,
    Photo: `select id, "consultancyId", "testId", ${fields('stage description takenAt')},
      "consultancyId" || '/' || (data ->> 'file') as "remoteKey" from ${items('photo', 'photos')}`,
    Signature: `select "consultancyId", "testId", role, ${fields('name signedAt ink')} from (
      select "consultancyId", "testId", id as role, data from "draftData" where type = 'signature'
      union all
      select "consultancyId", "testId", role, snapshot -> 'content' -> 'signatures' -> role
      from "shownReports", (select 'analyst' as role union all select 'client' union all select 'contractor') signers
      where snapshot ->> 'signedBy' like '%"' || role || '"%') signatures`,
    Diagram: `select "consultancyId", "testId", ${toArray}(${json('data')}) as shapes from ${items('shape', 'shapes')} group by "consultancyId", "testId"`,
    Equipment: `select id, "consultancyId", ${fields('kind ref value calibratedUntil')} ${live('equipment')}`,
    Template: `select id, "consultancyId", ${fields('name kind')}, data as layout ${live('template')}`,
  };
}

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  for (const [name, query] of Object.entries(views(engine)))
    await db.schema.createView(name).as(sql.raw(query)).execute();
}
