import * as v from 'valibot';

import { isResidentialHelpType } from '@/domain/help-type';
import type { TargetGroup } from '@/domain/provider';

import { readDistrictIdsByMpsvId } from '../../districts';
import type { Field, SiteRecord } from '../../normalizers/site-record';
import type { Problem } from '../../problem';
import { JsonNode } from '../../readers/json-node';
import { readJsonFile } from '../../readers/read-json-file';
import type { ImportContext, ImportResult } from '../importer';
import {
  AGE_GROUPS_BY_CODE,
  CARER_TARGET_GROUPS,
  GENERAL_COUNSELLING_CODE,
  SERVICE_TYPES_BY_CODE,
  type ServiceType,
  TARGET_GROUPS_BY_CODE,
} from './code-lists';
import { readContacts } from './read-contacts';
import { readForms } from './read-forms';
import { readMunicipalitiesById } from './read-municipalities';
import { hasEnded, type PublishedSite, readSites } from './read-sites';
import { CodeSchema, TextSchema } from './schemas';

const RegistrySchema = v.object({ polozky: v.array(v.unknown()) });
const IdentifierSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

const MEMBERS_BY_FIELD = new Map<Field, string>([
  ['id', 'identifikator'],
  ['name', 'poskytovatel.nazev'],
  ['organisation', 'poskytovatel.nazev'],
  ['phones', 'telefony'],
  ['emails', 'emaily'],
  ['web', 'weby'],
  ['capacity', 'formy'],
]);

export async function importRpssJson(
  filePath: string,
  { today, dataDate }: ImportContext,
): Promise<ImportResult> {
  const { polozky } = readJsonFile(filePath, RegistrySchema);
  const districtIdsByMpsvId = readDistrictIdsByMpsvId();
  const municipalitiesById = readMunicipalitiesById(filePath, districtIdsByMpsvId);
  const siteContext = { municipalitiesById, districtIdsByMpsvId, today };

  const problems: Problem[] = [];
  const records: SiteRecord[] = [];
  const unmappedTypes: string[] = [];
  for (const service of new JsonNode(polozky, `${filePath}, $.polozky`, problems).getItems()) {
    if (hasEnded(service.getMember('datumPoskytovaniDo'), today)) continue;

    const typeCode = service.getMember('druhSocialniSluzby').parseRequired(CodeSchema);
    const serviceType = findServiceType(service, typeCode);
    if (!serviceType) {
      unmappedTypes.push(`DruhSocialniSluzby/${typeCode}`);
      continue;
    }

    const values = { ...readServiceValues(service, serviceType), updated_at: dataDate ?? '' };
    const sites = readSites(service, isResidentialHelpType(serviceType.helpType), siteContext);
    records.push(...sites.map((site) => createRecord(service, values, site)));
    if (sites.length === 0) {
      const reason = 'no current facility with a public address; service left out';
      problems.push({ location: `${service.location}.zarizeni`, value: values.id ?? '', reason });
    }
  }
  return { records, problems, unmappedTypes, municipalities: [...municipalitiesById.values()] };
}

function findServiceType(service: JsonNode, typeCode: string): ServiceType | undefined {
  const isUnrelatedCounselling =
    typeCode === GENERAL_COUNSELLING_CODE &&
    !readTargetGroups(service).some((targetGroup) => CARER_TARGET_GROUPS.includes(targetGroup));
  return isUnrelatedCounselling ? undefined : SERVICE_TYPES_BY_CODE.get(typeCode);
}

function readServiceValues(service: JsonNode, { helpType, officialType }: ServiceType): SiteRecord['values'] {
  const identifier = service.getMember('identifikator').parseRequired(IdentifierSchema);
  const ageCodes = readCodes(service.getMember('vekoveSkupiny'), 'vekovaSkupina');

  return {
    id: `cz-rpss-${identifier}`,
    registry_id: identifier,
    help_types: helpType,
    official_type: officialType,
    organisation: service.getMember('poskytovatel').getMember('nazev').parseOptional(TextSchema) ?? '',
    target_groups: readTargetGroups(service).join(';'),
    age_groups: ageCodes.flatMap((code) => AGE_GROUPS_BY_CODE.get(code) ?? []).join(';'),
    ...readContacts(service),
    ...readForms(service),
  };
}

function readTargetGroups(service: JsonNode): TargetGroup[] {
  const codes = readCodes(service.getMember('ciloveSkupiny'), 'cilovaSkupina');
  return codes.flatMap((code) => TARGET_GROUPS_BY_CODE.get(code) ?? []);
}

/** Reads the member `itemKey` of each element. An element without that member is reported. */
function readCodes(list: JsonNode, itemKey: string): string[] {
  const itemSchema = v.object({ [itemKey]: v.nullable(CodeSchema) });
  return list.getItems().flatMap((item) => item.parseOptional(itemSchema)?.[itemKey] || []);
}

function createRecord(
  service: JsonNode,
  serviceValues: SiteRecord['values'],
  site: PublishedSite,
): SiteRecord {
  return {
    values: { ...serviceValues, ...site.address, name: site.name || serviceValues.organisation },
    getLocation: (field) =>
      field in site.address ? site.location : `${service.location}.${MEMBERS_BY_FIELD.get(field) ?? field}`,
  };
}
