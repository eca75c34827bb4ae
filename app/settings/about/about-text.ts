/** A test holds this to the version in package.json, which is too large to bundle for it. */
export const VERSION = '1.0.0';

export const CREDITS = [
  {
    title: 'BJCP styles',
    paragraphs: [
      'Style names, codes and ranges follow the BJCP 2021 Beer Style Guidelines. Copyright 2021, Beer Judge Certification Program, Inc. The most current guidelines are on the BJCP website, bjcp.org.',
      'The flavour notes and water tips are Gylebook’s own. The BJCP has not reviewed or endorsed this app.',
    ],
  },
  {
    title: 'Styles marked BA',
    paragraphs: [
      'Based on Brewers Association 2021, 2024 and 2026 Beer Style Guidelines with changes. Used with permission of Brewers Association.',
    ],
  },
  {
    title: 'Hops, yeasts and malts',
    paragraphs: [
      'The figures are those that growers, labs and maltsters publish. They vary by crop and lot, so trust your packet first.',
      'They were compared across Brewski (with figures from Beer Maverick), Beer Analytics, Brewtarget, Brewday, HopDatabase, hops-json, hops-datasets, krzysztofrewak/hops, mcbeer, Beermaker, MeadTools and Kleiner Brauhelfer.',
    ],
  },
  { title: 'Beer colours', paragraphs: ['The SRM swatches are those of the Kegbot project.'] },
];
