import { defineSubjectTests } from './defineSubjectTests';

defineSubjectTests('kelas1');
