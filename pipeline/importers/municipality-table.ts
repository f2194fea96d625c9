import type { CountryContext } from '../country-context';
import type { Municipality } from '../municipality';
import type { FieldRule } from '../normalizers/field-reader';
import { COUNT_RULE, createCountryRules, TEXT_RULE } from '../normalizers/field-rules';
import { isBlank, normalizeText, splitList } from '../normalizers/text';
import type { Problem } from '../problem';
import { readTable } from '../readers/read-table';

export async function importMunicipalityTable(
  filePath: string,
  { countryCode, districts }: CountryContext,
): Promise<{ municipalities: Municipality[]; problems: Problem[] }> {
  const { rows, problems } = await readTable(filePath, {
    requiredColumns: ['name', 'district'],
    optionalColumns: ['municipality_code', 'population', 'postal_codes', 'note'],
  });
  const rules = createCountryRules(countryCode, districts);

  const municipalities = rows.flatMap(({ getCell, getLocation }) => {
    function parseValue<T>(column: string, text: string, rule: FieldRule<T>): T | null {
      const value = rule.parse(normalizeText(text));
      if (value === null) problems.push({ location: getLocation(column), value: text, reason: rule.reason });
      return value;
    }

    const name = parseValue('name', getCell('name'), TEXT_RULE);
    const districtId = parseValue('district', getCell('district'), rules.district);
    if (!name || !districtId) return [];

    const populationText = getCell('population');
    const population = isBlank(populationText) ? null : parseValue('population', populationText, COUNT_RULE);
    const postalCodes = splitList(getCell('postal_codes'))
      .filter((text) => !isBlank(text))
      .flatMap((text) => parseValue('postal_codes', text, rules.postalCode) ?? []);
    return [{ name, districtId, population: population ?? 0, postalCodes }];
  });
  return { municipalities, problems };
}
