import { defineSubjectTests } from './defineSubjectTests';

defineSubjectTests('pola');
