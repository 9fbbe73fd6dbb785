"""Reads an exported workbook and CSV without the app's code, and prints their rows by sensor as JSON."""
import csv
import json
import sys

import openpyxl

workbook = openpyxl.load_workbook(sys.argv[1], read_only=True)
sheets = {sheet.title: list(sheet.iter_rows(values_only=True)) for sheet in workbook}

with open(sys.argv[2], newline="", encoding="utf-8") as file:
    header, *rows = csv.reader(file)
table = {}
for _, sensor, *cells in rows:
    table.setdefault(sensor, []).append([float(cell) if cell else None for cell in cells])

json.dump({"sheets": sheets, "header": header, "table": table}, sys.stdout)
