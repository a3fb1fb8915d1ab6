import type { ComponentType } from 'react';
import type { ParentIconName } from '@/components/parent/ParentIcon';
import type { ParentTabParamList } from '@/types/navigation';
import { ReportScreen } from './ReportScreen';
import { SettingsScreen } from './SettingsScreen';
import { StoreScreen } from './StoreScreen';
import { WorksheetsScreen } from './WorksheetsScreen';

type FilledIconName<Name = ParentIconName> = Name extends `${infer Base}-outline` ? Base : never;

function defineTab(
  name: keyof ParentTabParamList,
  component: ComponentType,
  icon: FilledIconName,
  title: string,
  description: string,
) {
  return { name, component, icon, outlineIcon: `${icon}-outline` as const, title, description };
}

/** Each entry is a bottom tab and a link on Parent Home, in display order. */
export const PARENT_TABS = [
  defineTab('Report', ReportScreen, 'bar-chart', 'Laporan', 'Menit, bintang, dan keterampilan'),
  defineTab(
    'Worksheets',
    WorksheetsScreen,
    'print',
    'Lembar Kerja',
    'Cetak latihan A4 dan paket bulanan',
  ),
  defineTab('Store', StoreScreen, 'bag-handle', 'Toko', 'Buka materi atau pulihkan pembelian'),
  defineTab(
    'Settings',
    SettingsScreen,
    'settings',
    'Pengaturan',
    'Profil anak, suara, batas waktu',
  ),
];
