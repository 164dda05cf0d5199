export const navigationText = {
    tabs: { Today: 'Today', Schedule: 'Schedule', Patch: 'Patch', Prep: 'Prep', More: 'More' },
    sections: { people: 'People', studio: 'Studio', books: 'Books', you: 'You' },
    switchStudio: 'Switch studio',
};
