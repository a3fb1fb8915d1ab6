import { defineSubjectTests } from './defineSubjectTests';

defineSubjectTests('hitung');
