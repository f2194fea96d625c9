import { expect } from '@playwright/test';

import type { AppPage } from '../support/app-page';
import { test } from '../support/fixtures';
import { completeFirstRun, reinstallApp, searchFromHome } from '../support/steps';

/** Records an application to a home of the open list, with a follow-up in a week. */
async function applyToHome(app: AppPage, label: string | RegExp): Promise<void> {
  await app.tapButton(label);
  await app.tapButton('Žádost a hovory');
  await app.tapElement('checkbox', 'Žádost podána');
  await app.tapButton('Za týden');
  await app.tapButton('Zpět');
  await app.tapButton('Zpět');
}

async function applyInNeighbourDistrict(app: AppPage, districtName: string): Promise<void> {
  await app.tapButton(districtName);
  await applyToHome(app, /Reg\.\sč\./);
  await app.tapButton('Zpět');
}

test("a discharge after a stroke leads from the village's name to home nursing", async ({ app }) => {
  await completeFirstRun(app, 'Ukázková Lhota');

  await app.tapButton('Péče přišla náhle?');
  await app.tapButton('Návrat z nemocnice');
  await app.tapElement('checkbox', 'Oslovte sociální pracovnici');
  await app.tapButton('Domácí zdravotní péče');
  await app.tapButton('Zavolat Sestry Heřmánek');

  await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:+420000100016']);
});

test('a carer with poor sight reaches a crisis line at 2 a.m. without choosing a district', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime('2027-01-09T02:00:00+01:00');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openPath('/', ['first-run', 'large-font']);

  await app.tapButton('Linky pomoci');
  await app.tapButton(/^Zavolat Linka první psychické pomoci.*Nonstop/);

  await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:116123']);
});

test('a parent in Brno finds respite for a child with autism', async ({ app }) => {
  await completeFirstRun(app, 'Brno-město');

  await app.tapButton('Odlehčovací služba');
  await app.tapElement('checkbox', 'Děti');
  await app.tapElement('checkbox', 'Autismus');
  await expect(app.getButton(/Pro seniory/)).toHaveCount(0);
  await app.tapButton(/Pro děti s\sautismem/);
  await app.tapButton('Zavolat');

  await expect.poll(() => app.getOpenedUrls()).toEqual([expect.stringMatching(/^tel:\+420000/)]);
});

test('applications to five homes in three districts are due on Home a week later', async ({ app, page }) => {
  await completeFirstRun(app);
  await app.tapButton('Když péče doma nestačí');
  await applyToHome(app, 'Domov Na Výsluní');
  await applyToHome(app, 'Domov U Tří bříz');
  await applyToHome(app, 'Dům Jeřabina');
  await applyInNeighbourDistrict(app, 'Nymburk');
  await applyInNeighbourDistrict(app, 'Kutná Hora');

  await page.clock.setFixedTime('2027-01-15T10:00:00+01:00');
  await app.openPath('/');
  await app.tapButton('Zobrazit další');

  await expect(app.getButton(/Naplánováno na 15\.\s1\.\s2027/)).toHaveCount(5);
});

test('a Czech speaker calls a Slovak provider near Prešov', async ({ app }) => {
  await app.openPath('/');
  await app.tapButton('Česko');
  await app.typeQuery('velky saris');

  await expect(app.getText('Takové místo jsme nenašli')).toBeVisible();
  await app.tapButton('Hledat na Slovensku');
  await app.tapButton('Veľký Šariš');
  await app.tapButton('Odlehčovací služba');
  await app.tapButton('Zavolat Centrum Gaštan');

  await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:+421000100001']);
});

test('a district without a hospice leads to one in a neighbouring district', async ({ app }) => {
  await completeFirstRun(app);
  await searchFromHome(app, 'umírání doma');
  await app.tapButton('Domácí hospic, Péče v závěru života');

  await expect(app.getText('V tomto okrese není registrován žádný poskytovatel')).toBeVisible();
  await app.tapButton('Nymburk, 2 služby');
  await app.tapButton(/^Zavolat .*hospic/);

  await expect.poll(() => app.getOpenedUrls()).toEqual([expect.stringMatching(/^tel:\+420000/)]);
});

test('a note moves to a new phone', async ({ app }) => {
  await completeFirstRun(app);
  await searchFromHome(app, 'lípa');
  await app.tapButton('Centrum Lípa');
  await app.fillField('Poznámka', 'Ptát se na paní Novou');
  await app.tapButton('Zpět');
  await app.tapButton('Zpět');
  await app.tapTab('Nastavení');
  await app.tapButton('Přenést do nového telefonu');
  const backupText = await app.downloadFile('Odeslat zálohu');

  await reinstallApp(app);
  await app.tapButton('Mám zálohu');
  await app.pickFile('Vybrat soubor', backupText);
  await app.tapButton('Načíst zálohu');
  await app.tapButton('Pokračovat');
  await app.tapTab('Uložené');

  await expect(app.getButton('Poznámka: Ptát se na paní Novou')).toBeVisible();
});
