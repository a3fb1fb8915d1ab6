import { defineSubjectTests } from './defineSubjectTests';

defineSubjectTests('baca');
