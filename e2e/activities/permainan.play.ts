import { defineSubjectTests } from './defineSubjectTests';

defineSubjectTests('permainan');
